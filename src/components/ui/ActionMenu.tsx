import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  /** Disables the action, and says why and who can change that. */
  disabledReason?: string;
}

interface ActionMenuProps {
  visible?: boolean;
  title?: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. It closes before the chosen action runs. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <Sheet label={sheetProps.title ?? 'Actions'} {...sheetProps}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          aria-label={action.label}
          accessibilityHint={action.disabledReason}
          title={action.label}
          subtitle={action.disabledReason}
          icon={action.icon}
          color={action.destructive ? 'danger' : undefined}
          disabled={!!action.disabledReason}
          divider={false}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
