import { useState, type ReactElement } from 'react';
import type { Calculation, Content, SavedItem } from '../../../domain/saved/items';
import { suggestCalculationName } from '../../../domain/saved/suggestedName';
import { SaveSheet } from '../shared/saved/SaveSheet';
import { Button } from '../shared/ui/Button';

interface SaveButtonProps {
  label: string;
  mode: 'contained' | 'outlined';
  /** Null while a factor is not valid. */
  content: Content<Calculation> | null;
  onSaved?(item: SavedItem): void;
}

/** Saves `content` as a new calculation. */
export function SaveButton({ label, mode, content, onSaved }: SaveButtonProps): ReactElement {
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button mode={mode} disabled={!content} onPress={() => setIsNaming(true)}>
        {label}
      </Button>
      {isNaming && content && (
        <SaveSheet
          content={content}
          suggestedName={suggestCalculationName(content.plant)}
          onSaved={onSaved}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
