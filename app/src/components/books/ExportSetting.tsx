import type * as Export from '@pbm/shared/views/export/exportZip';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { shareZip } from '@/platform/shareFile';
import { SettingRow } from '../settings/SettingRow';

/** It is made from this device's copy, so it needs no connection and includes waiting changes. */
export function ExportSetting(): ReactNode {
  const { sync } = useSession();
  const today = useToday();
  const attempt = useAttempt();
  const [packing, setPacking] = useState(false);

  async function share(): Promise<void> {
    // Loaded late: fflate builds its tables as it loads, which would slow every launch.
    const { exportZip } =
      require('@pbm/shared/views/export/exportZip') as typeof Export;
    const parts: Uint8Array[] = [];
    setPacking(true);
    await exportZip(sync.studio(), (bytes) => parts.push(bytes)).finally(() =>
      setPacking(false),
    );
    await shareZip(`Studio ${today}`, parts);
  }

  return (
    <SettingRow
      icon="download-outline"
      title="Export everything"
      subtitle={packing ? 'Packing…' : 'Every record, as CSV files in one ZIP'}
      onPress={() => packing || attempt(share)}
    />
  );
}
