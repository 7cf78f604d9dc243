import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPlantSources } from '../../../domain/citation/totalBasis';
import { power } from '../../../domain/format/format';
import { COAL_HORIZON_YEARS, getCoalPhaseOut } from '../../../domain/rankings/coal';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { CoalClosures } from '../shared/rankings/CoalClosures';
import { CoalFacts } from '../shared/rankings/CoalFacts';
import { ListHeading } from '../shared/rankings/ListIntro';
import { CitedFigures, type HeadlineFigure } from '../shared/share/CitedFigures';
import { Button } from '../shared/ui/Button';

/** The world's headline coal figures. The rest are folded, to keep the countries in view. */
export const WorldCoal = memo(function WorldCoal(): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const [isOpen, setIsOpen] = useState(false);
  const { world } = getCoalPhaseOut(dataset, currentYear);
  const sources = useMemo(() => findPlantSources(dataset, { fuels: ['coal'] }), [dataset]);
  const lastYear = currentYear + COAL_HORIZON_YEARS;

  const createFigure = (label: string, mw: number, unitsText: string): HeadlineFigure => ({
    label,
    ...power(mw),
    basis: { label: 'Listed units', method: `The sum of the coal units ${unitsText}.`, sources },
  });

  return (
    <ListHeading
      title="The world’s coal"
      caption="Counted unit by unit"
      action={
        <Button
          compact
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        >
          Details
        </Button>
      }
    >
      <View style={styles.content}>
        <CitedFigures
          subject="World, coal"
          figures={[
            createFigure('Operating', world.operatingMw, 'listed as operating'),
            createFigure(
              `Announced to close by ${lastYear}`,
              world.announcedMw,
              `announced to close from ${currentYear} to ${lastYear}`,
            ),
          ]}
        />
        {isOpen && <CoalFacts />}
        {isOpen && <CoalClosures />}
      </View>
    </ListHeading>
  );
});

const styles = StyleSheet.create({ content: { gap: space.md, paddingBottom: space.sm } });
