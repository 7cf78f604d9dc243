import { useState, type ReactElement } from 'react';
import { findPlantSources } from '../../../domain/citation/totalBasis';
import { COAL_HORIZON_YEARS, coalPhaseOutOf } from '../../../domain/rankings/coal';
import { coalTable } from '../../../domain/rankings/tables';
import { toggled } from '../../../domain/util/toggled';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { useAppTheme } from '../../theme';
import { powerFormatFor } from '../shared/charts/scales';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CoalPanel } from '../shared/rankings/CoalPanel';
import { ListHeading, ListIntro } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { ProportionBar } from '../shared/ui/Bars';
import { Chip, Chips } from '../shared/ui/Chip';
import { ListScreen } from '../shared/ui/Screen';
import { Section } from '../shared/ui/Section';
import { OpeningRow } from './OpeningRow';

export function CoalPhaseOut(): ReactElement {
  const { colors } = useAppTheme();
  const goTo = useGoTo();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const [openCodes, setOpenCodes] = useState<string[]>([]);
  const { world, countries } = coalPhaseOutOf(dataset, currentYear);
  const withCoal = countries.filter(({ fleet }) => fleet.operatingMw + fleet.mothballedMw > 0);
  const format = powerFormatFor(world.operatingMw);
  const exits = countries.filter(({ exitYear }) => exitYear !== null);

  const getRanking = (): Ranking => ({
    caption: 'Operating coal capacity',
    sources: findPlantSources(dataset, { fuels: ['coal'] }),
    rows: withCoal.map(({ country, fleet }) => ({
      title: country.name,
      value: format(fleet.operatingMw),
      amount: fleet.operatingMw,
      color: colors.fuel.coal,
    })),
  });

  const header = (
    <>
      <ListIntro>
        <Section title="The world’s coal" caption="Counted unit by unit">
          <CoalPanel />
        </Section>
        {exits.length > 0 && (
          <Section title="Out of coal" caption="When the last listed plant closed or changed fuel">
            <Chips>
              {exits.map(({ country, exitYear }) => (
                <Chip
                  key={country.code}
                  role="button"
                  label={`${country.name} · ${exitYear}`}
                  onPress={() => goTo.country(country.code)}
                />
              ))}
            </Chips>
          </Section>
        )}
      </ListIntro>
      {withCoal.length > 0 && (
        <ListHeading title="Coal by country" caption="Operating capacity. Tap a figure for more." />
      )}
    </>
  );

  return (
    <>
      <HeaderExport
        title="Coal phase-out"
        table={() => coalTable(dataset, currentYear)}
        getRanking={getRanking}
        disabled={countries.length === 0}
      />
      <ListScreen
        data={withCoal}
        keyExtractor={({ country }) => country.code}
        ListHeaderComponent={header}
        renderItem={({ item: coal, index }) => {
          const { country, fleet } = coal;
          return (
            <OpeningRow
              country={country}
              rank={index + 1}
              subtitle={
                fleet.operatingMw > 0
                  ? `Est. ${format(fleet.retiringMw)} retiring within ${COAL_HORIZON_YEARS} years`
                  : `${format(fleet.mothballedMw)} mothballed`
              }
              label="Operating coal"
              figure={format(fleet.operatingMw)}
              figureWidth={84}
              isOpen={openCodes.includes(country.code)}
              onToggle={() => setOpenCodes(toggled(openCodes, country.code))}
              details={<CoalPanel key={country.code} coal={coal} />}
            >
              <ProportionBar
                fraction={fleet.operatingMw / withCoal[0].fleet.operatingMw}
                color={colors.fuel.coal}
              />
            </OpeningRow>
          );
        }}
      />
    </>
  );
}
