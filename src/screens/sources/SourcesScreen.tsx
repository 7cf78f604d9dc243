import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Source } from '../../../domain/dataset/content';
import { FUEL_PROFILES, FUELS } from '../../../domain/model/fuels';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useOpenLink } from '../shared/navigation/useOpenLink';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { SourceRow } from '../shared/share/SourceRow';
import { BelowFold } from '../shared/ui/BelowFold';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';
import { Note } from '../shared/ui/Note';
import { Screen } from '../shared/ui/Screen';
import { Section } from '../shared/ui/Section';
import { AboutSection } from './about/AboutSection';
import { BASEMAP_SOURCES } from './basemapSources';
import { METHOD } from './method';
import { MethodTopic } from './MethodTopic';

export function SourcesScreen(): ReactElement {
  const dataset = useDataset();
  const sources = [...dataset.sources, ...BASEMAP_SOURCES];
  return (
    <Screen>
      {sources.some(({ licence }) => licence.includes('-NC')) && (
        <Note>
          This dataset is for non-commercial use, because some of its records are licensed that way.
        </Note>
      )}
      {dataset.missingSources.map(({ id, title, publisher, note }) => (
        <Note key={id} tone="caution">
          {`${title} (${publisher}) is missing from this dataset. ${note}`}
        </Note>
      ))}
      <Section title="Method">
        <RowsCard>
          {METHOD.map((topic) => (
            <MethodTopic key={topic.title} {...topic} />
          ))}
        </RowsCard>
      </Section>
      <BelowFold>
        <Section title="Sources">
          {sources.map((source) => (
            <SourceCard key={source.id} source={source} />
          ))}
        </Section>
        <Section title="Defaults by fuel" caption="Used where nothing better is known">
          <RowsCard>
            {FUELS.map((fuel) => {
              const profile = FUEL_PROFILES[fuel];
              return (
                <ListRow
                  key={fuel}
                  leading={<FuelIcon fuel={fuel} />}
                  title={profile.label}
                  subtitle={`Capacity factor ${profile.defaultCapacityFactor}`}
                  value={`${profile.emissionFactorTPerMwh} t/MWh`}
                  valueCaption={`${profile.typicalLifetimeYears}-year life`}
                />
              );
            })}
          </RowsCard>
        </Section>
        <AboutSection />
      </BelowFold>
    </Screen>
  );
}

function SourceCard({ source }: { source: Source }): ReactElement {
  const openLink = useOpenLink();
  const { licence, licenceUrl } = source;
  return (
    <RowsCard>
      <View>
        <SourceRow source={source} showsLicence={false} />
        <Muted style={styles.note}>{source.note}</Muted>
      </View>
      <Fact
        label="Licence"
        value={licence}
        onPress={licenceUrl === null ? undefined : () => openLink(licenceUrl)}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
