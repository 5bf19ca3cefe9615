import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { Popover } from '../../../../components/Popover';
import { usePopover } from '../../../../components/usePopover';
import { useProjectSchema } from '../../../../sync';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import { countActiveCriteria } from '../../services/taskFilter';
import { buildViewProperties } from '../../services/viewProperties';
import { FilterPanel } from './FilterPanel';

const POPOVER_WIDTH = 360;

interface FilterControlProps {
  projectId: string;
  isLabelHidden: boolean;
}

/** The filter's button with its popover. */
export function FilterControl({ projectId, isLabelHidden }: FilterControlProps): ReactNode {
  const { t } = useTranslation('views');
  const { anchorRef, isVisible, open, close } = usePopover();
  const { filter } = useTaskFilter(projectId);
  const { statuses = [], fields = [] } = useProjectSchema(projectId) ?? {};
  const properties = buildViewProperties(projectId, statuses, fields);
  const activeCount = countActiveCriteria(filter, properties);
  const isActive = activeCount > 0;

  const buttonProps = {
    icon: 'filter',
    label: isActive ? t('filter.activeButton', { count: activeCount }) : t('filter.title'),
    'aria-expanded': isVisible,
    onPress: open,
  } as const;

  return (
    <>
      {isLabelHidden ? (
        <IconButton {...buttonProps} ref={anchorRef} isActive={isActive} />
      ) : (
        <Button {...buttonProps} ref={anchorRef} variant={isActive ? 'tinted' : 'secondary'} />
      )}
      {isVisible && (
        <Popover
          anchorRef={anchorRef}
          title={t('filter.title')}
          width={POPOVER_WIDTH}
          onClose={close}
        >
          <FilterPanel projectId={projectId} properties={properties} onClose={close} />
        </Popover>
      )}
    </>
  );
}
