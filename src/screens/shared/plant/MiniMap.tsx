import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Marker, PlantMarker } from '../../../../domain/map/markers';
import type { Plant } from '../../../../domain/model/plant';
import { useMapPalette } from '../../../services/map/useMapPalette';
import { useServices } from '../../../services/Services';
import { hairline, makeStyles, radius, space, useAppTheme } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Muted } from '../ui/Muted';

/** Far enough out to show a coast, a border or a city that the reader knows. */
const ZOOM = 4;
const NO_MARKERS: Marker[] = [];

/** A still picture of where a plant is. It takes no gestures, so the page scrolls over it. */
export function MiniMap({ plant, onPress }: { plant: Plant; onPress(): void }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { MapView, logger } = useServices();
  const palette = useMapPalette();
  const [failed, setFailed] = useState(false);
  const view = useMemo(() => {
    const { name, lat, lon, fuel, status, capacityMw } = plant;
    const selection: PlantMarker = {
      kind: 'plant',
      row: 0,
      name,
      lat,
      lon,
      fuel,
      status,
      capacityMw,
    };
    return { selection, target: { lat, lon, zoom: ZOOM } };
  }, [plant]);

  return (
    <View style={styles.frame}>
      {failed ? (
        <Muted style={styles.notice}>The map could not be shown</Muted>
      ) : (
        <View aria-hidden style={styles.map}>
          <MapView
            {...view}
            still
            label={`Map around ${plant.name}`}
            markers={NO_MARKERS}
            palette={palette}
            onError={(cause) => {
              logger.logError('Drawing the mini map', cause);
              setFailed(true);
            }}
          />
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Show on the map"
        style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
        onPress={() => onPress()}
      >
        <View style={styles.hint}>
          <Icon name="arrow-expand" size={14} color={colors.primary} />
          <Text variant="labelMedium" style={{ color: colors.primary }}>
            Show on the map
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    height: 180,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.map.land,
    borderColor: colors.outlineVariant,
    borderRadius: radius.md,
    borderWidth: hairline,
  },
  map: { flex: 1 },
  notice: { textAlign: 'center' },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
  },
  pressed: { backgroundColor: `${colors.onSurface}1A` },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.pill,
    borderWidth: hairline,
  },
}));
