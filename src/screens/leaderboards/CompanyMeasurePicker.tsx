import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { CompanyBoardId } from '../../../domain/owners/companyBoards';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { Chip, Chips } from '../shared/ui/Chip';

/** In display order. */
export const COMPANY_BOARD_VIEWS: Record<CompanyBoardId, { label: string; title: string }> = {
  co2: { label: 'CO₂', title: 'Companies by annual CO₂' },
  capacity: { label: 'Capacity', title: 'Companies by capacity' },
  coal: { label: 'Coal', title: 'Companies by coal capacity' },
  renewables: { label: 'Renewables', title: 'Companies by renewable capacity' },
  coalConstruction: { label: 'Coal being built', title: 'Companies by coal being built' },
};

const BOARD_IDS = Object.keys(COMPANY_BOARD_VIEWS) as CompanyBoardId[];

interface CompanyMeasurePickerProps {
  boardId: CompanyBoardId;
  onChange(boardId: CompanyBoardId): void;
}

/** A chip that names what companies are ranked by, and opens the choice of another measure. */
export function CompanyMeasurePicker(props: CompanyMeasurePickerProps): ReactElement {
  const { boardId, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const { label } = COMPANY_BOARD_VIEWS[boardId];

  function chooseBoard(id: CompanyBoardId): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        spokenLabel={`Rank by: ${label}`}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Rank by" onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.content}>
            <Chips>
              {BOARD_IDS.map((id) => (
                <Chip
                  key={id}
                  role="radio"
                  label={COMPANY_BOARD_VIEWS[id].label}
                  selected={id === boardId}
                  onPress={() => chooseBoard(id)}
                />
              ))}
            </Chips>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
