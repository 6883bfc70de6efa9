import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTypedText } from './overlay/useTypedText';

interface SearchBarProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBar({ label, value, onChange, ...rest }: SearchBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const typedText = useTypedText({ value, onChangeText: onChange });
  return (
    <View style={styles.bar}>
      <TextInput
        {...rest}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        {...typedText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} style={styles.clear} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, type }) => ({
  bar: { justifyContent: 'center' },
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    minHeight: size.control,
    paddingHorizontal: size.touch,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
