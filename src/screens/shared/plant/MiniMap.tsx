import { useMemo, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import type { PlantMarker } from '../../../../domain/map/markers';
import { PIN_RADIUS } from '../../../../domain/map/plantMarker';
import type { Plant } from '../../../../domain/model/plant';
import { hairline, makeStyles, radius, space } from '../../../theme';
import { useOpenLink } from '../navigation/useOpenLink';
import { Button } from '../ui/Button';
import { EmbeddedMap } from './EmbeddedMap';

/** Far enough out to show a coast, a border or a city that the reader knows. */
const ZOOM = 4;

/** Each platform's maps app handles its URL, and a browser does where that app is missing. */
function createMapsUrl({ name, lat, lon }: Plant): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${encodeURIComponent(name)}`
    : `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`;
}

function createPin({ name, lat, lon, fuel, status, capacityMw }: Plant): PlantMarker {
  const appearance = { radius: PIN_RADIUS, fuel, status, label: null };
  return { kind: 'plant', row: 0, name, lat, lon, capacityMw, ...appearance };
}

/** A still picture of where a plant is. It takes no gestures, so the page scrolls over it. */
export function MiniMap({ plant, onPress }: { plant: Plant; onPress(): void }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const pin = useMemo(() => createPin(plant), [plant]);
  const target = useMemo(() => ({ lat: plant.lat, lon: plant.lon, zoom: ZOOM }), [plant]);

  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.map}>
        <EmbeddedMap still label={`Map around ${plant.name}`} selection={pin} target={target} />
        <Pressable
          tabIndex={-1}
          style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
          onPress={() => onPress()}
        />
      </View>
      <View style={styles.buttons}>
        <Button compact onPress={() => onPress()}>
          Show on map
        </Button>
        <Button compact icon="open-in-new" onPress={() => openLink(createMapsUrl(plant))}>
          Open in Maps
        </Button>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.md,
    borderWidth: hairline,
  },
  map: { height: 160 },
  cover: { position: 'absolute', inset: 0 },
  pressed: { backgroundColor: `${colors.onSurface}1A` },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
}));
