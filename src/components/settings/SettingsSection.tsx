import type { ReactNode } from 'react';

import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
