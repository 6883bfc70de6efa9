import { useNavigation } from '@react-navigation/native';
import { MyPointsCard } from '../points/MyPointsCard';

export function PointsSection() {
  const navigation = useNavigation();
  return <MyPointsCard onPress={() => navigation.navigate('Tabs', { screen: 'Points' })} />;
}
