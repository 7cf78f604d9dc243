import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Basis, CitedFigure } from '../../../../domain/citation/basis';
import { radius, TOUCH_TARGET } from '../../../theme';
import { Fact } from '../ui/Fact';
import { Figures, type Figure } from '../ui/Figures';
import { LinkText } from '../ui/LinkText';
import { Tappable } from '../ui/Tappable';
import { BasisSheet } from './BasisSheet';

export type HeadlineFigure = Figure & { basis?: Basis };

interface CitedFiguresProps {
  subject: CitedFigure['subject'];
  figures: readonly HeadlineFigure[];
}

/** `Figures` in which each figure that has a `basis` names it and opens it. */
export function CitedFigures({ subject, figures }: CitedFiguresProps): ReactElement {
  const [openFigure, setOpenFigure] = useState<CitedFigure | null>(null);

  function linkToBasis({ basis, ...figure }: HeadlineFigure): Figure {
    if (!basis) return figure;
    const value = figure.unit ? `${figure.value} ${figure.unit}` : figure.value;
    return {
      ...figure,
      linkText: basis.label,
      onPress: () => setOpenFigure({ subject, label: figure.label, value, basis }),
    };
  }

  return (
    <>
      <Figures figures={figures.map(linkToBasis)} />
      {openFigure && <BasisSheet figure={openFigure} onClose={() => setOpenFigure(null)} />}
    </>
  );
}

/** A `Fact` row that names its basis and opens it. */
export function CitedFact(figure: CitedFigure): ReactElement {
  const { label, value, basis } = figure;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Fact label={label} value={value} linkText={basis.label} onPress={() => setIsOpen(true)} />
      {isOpen && <BasisSheet figure={figure} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Names the basis of a figure that the caller displays, and opens it. */
export function BasisLabel(figure: CitedFigure): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        accessibilityHint="Opens the method, sources and citation"
        style={styles.label}
        onPress={() => setIsOpen(true)}
      >
        <LinkText>{figure.basis.label}</LinkText>
      </Tappable>
      {isOpen && <BasisSheet figure={figure} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.sm,
  },
});
