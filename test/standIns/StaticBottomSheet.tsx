import type { ComponentType, ReactNode } from 'react';

/** Renders a sheet's handle and content in place. The library's own mock omits the handle. */
export function StaticBottomSheet(props: { handleComponent: ComponentType; children: ReactNode }) {
  const { handleComponent: Handle, children } = props;
  return (
    <>
      <Handle />
      {children}
    </>
  );
}
