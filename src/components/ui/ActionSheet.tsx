import {ListRow, type ListRowProps} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive'
> {
  onPress(): void;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'isVisible' | 'onClose'
> {
  /** A `false` entry is skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps} isPadded={false}>
      {actions.map(
        action =>
          action && (
            <ListRow
              key={action.title}
              {...action}
              accessibilityLabel={action.title}
              onPress={() => runAction(action)}
            />
          ),
      )}
    </Sheet>
  );
}
