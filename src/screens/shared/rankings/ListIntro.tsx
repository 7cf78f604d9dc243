import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../../theme';
import { Section } from '../ui/Section';

/** Gives what stands above a list's rows the margins of a page. */
export function ListIntro({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.intro}>{children}</View>;
}

interface ListHeadingProps {
  title: string;
  caption: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function ListHeading({ children, ...heading }: ListHeadingProps): ReactElement {
  return (
    <ListIntro>
      <Section {...heading}>{children}</Section>
    </ListIntro>
  );
}

const styles = StyleSheet.create({
  intro: { ...column, gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
