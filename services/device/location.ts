import * as Location from 'expo-location';
import type { Position } from '../../domain/malls/distance';

/** Null when it is refused or can't be found. The position never leaves the device. */
export async function findPosition(mayAsk: boolean): Promise<Position | null> {
  try {
    const { granted } = await (mayAsk ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 600_000 })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
