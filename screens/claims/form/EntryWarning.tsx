import { View } from 'react-native';
import { type Action, Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { Note } from './Note';

export interface EntryWarningProps {
  message: string;
  action?: Action;
}

/** One low row, since it stands over Submit while the keyboard takes half of the screen. */
export function EntryWarning({ message, action }: EntryWarningProps) {
  return (
    <Row wrap gap="none" role="status" aria-live="polite">
      <View style={MESSAGE}>
        <Note icon="warning-amber" color="warning">
          {message}
        </Note>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Row>
  );
}

const MESSAGE = { flexGrow: 1, flexBasis: 130 };
