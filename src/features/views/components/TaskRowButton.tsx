import { useRecyclingState } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { MenuProps } from '../../../components/Menu';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { LocalTask } from '../../../sync';
import { useProjectView } from '../hooks/ProjectViewContext';
import { ViewTaskMenu } from './ViewTaskMenu';

interface TaskRowButtonProps extends TouchableProps {
  task: LocalTask;
  editItems?: MenuProps['items'];
}

/** The part of a List or Table row that opens the task, or its menu on a long press. */
export function TaskRowButton({
  task,
  editItems,
  ...touchableProps
}: TaskRowButtonProps): ReactNode {
  const { t } = useTranslation('views');
  const { openTask } = useProjectView();
  const anchorRef = useRef<View>(null);
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [task.id]);
  const openMenu = () => setIsMenuOpen(true);

  return (
    <>
      <Touchable
        {...touchableProps}
        ref={anchorRef}
        onPress={() => openTask(task.id)}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'openMenu', label: t('moreActions') }]}
        onAccessibilityAction={openMenu}
      />
      {isMenuOpen && (
        <ViewTaskMenu
          anchorRef={anchorRef}
          task={task}
          editItems={editItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
