import type { CommandPayloads } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { SwitchRow, type IconName } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';

interface SettingRowProps {
  setting: keyof CommandPayloads['meeting.configure'];
  icon: IconName;
  /** Asks before the setting is turned off. */
  confirmOff?: (onConfirm: () => void) => void;
}

/** A switch for one setting of the meeting. It shows the requested value until the server answers. */
export function SettingRow({ setting, icon, confirmOff }: SettingRowProps): ReactElement {
  const storedValue = useMeetingState(({ meeting }) => meeting[setting]);
  const configure = useCommand('meeting.configure');
  const requestedValue = configure.isPending ? configure.variables[setting] : undefined;

  function handleChange(value: boolean): void {
    const saveValue = (): void => configure.mutate({ [setting]: value });
    if (!value && confirmOff) {
      confirmOff(saveValue);
    } else {
      saveValue();
    }
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`hostControls.${setting}`)}
      hint={t(`hostControls.${setting}Hint`)}
      value={requestedValue ?? storedValue}
      onChange={handleChange}
    />
  );
}
