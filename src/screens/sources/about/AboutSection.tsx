import { useState, type ReactElement } from 'react';
import appConfig from '../../../../app.json';
import { RowsCard } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { TopicsCard } from '../../shared/ui/TopicsCard';
import { ShareLogRow } from '../ShareLogRow';
import { DocumentSheet } from './DocumentSheet';
import { LicencesSheet } from './LicencesSheet';
import { PRIVACY_POLICY } from './privacyPolicy';

export function AboutSection(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'privacy' | 'licences' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Section title="About Wattglobe" caption={`Version ${appConfig.expo.version}`}>
        <RowsCard>
          <ListRow
            leading={<Icon name="shield-check-outline" size={24} />}
            title="Privacy policy"
            subtitle="What is stored, and what is sent"
            onPress={() => setOpenSheet('privacy')}
          />
          <ListRow
            leading={<Icon name="scale-balance" size={24} />}
            title="Open-source licences"
            subtitle="The software and fonts in this app"
            onPress={() => setOpenSheet('licences')}
          />
          <ShareLogRow />
        </RowsCard>
      </Section>
      {openSheet === 'privacy' && (
        <DocumentSheet title="Privacy policy" onClose={closeSheet}>
          <TopicsCard topics={PRIVACY_POLICY} />
        </DocumentSheet>
      )}
      {openSheet === 'licences' && <LicencesSheet onClose={closeSheet} />}
    </>
  );
}
