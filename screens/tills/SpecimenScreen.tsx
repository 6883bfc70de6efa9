import { SafeAreaView } from 'react-native-safe-area-context';
import { useReaderDownload } from '../../hooks/claims/useDraftReading';
import { useSpecimenPhoto } from '../../hooks/tills/useSpecimenPhoto';
import type { ScreenProps } from '../../navigation/types';
import { Capture } from '../claims/camera/Capture';
import { SpecimenForm } from './SpecimenForm';

export function SpecimenScreen({ navigation, route: { params } }: ScreenProps<'StaffSpecimen'>) {
  const readerDownload = useReaderDownload();
  const { photo, take, discard } = useSpecimenPhoto();
  const toTills = () => navigation.popTo('StaffTills', params);
  if (!photo) {
    return (
      <SafeAreaView edges={['bottom']} style={FILLS}>
        <Capture readerDownload={readerDownload} onPicture={take} />
      </SafeAreaView>
    );
  }
  return <SpecimenForm tenantId={params.id} photo={photo} readerDownload={readerDownload} onRetake={discard} onDone={toTills} />;
}

const FILLS = { flex: 1 };
