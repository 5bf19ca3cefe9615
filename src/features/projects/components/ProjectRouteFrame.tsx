import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project } from '../../../api/generated';
import { AddButton, type AddButtonProps } from '../../../components/AddButton';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { sizes, spacing, useLayout } from '../../../theme';
import { canConfigureProject } from '../services/canConfigureProject';
import type { ProjectRouteName } from '../services/projectRoutes';

export interface ProjectRouteFrameProps extends ComponentProps<typeof Screen> {
  routeName: ProjectRouteName;
  project: Project | null | undefined;
  /** Displayed only to a user who can configure the project. */
  addButton?: AddButtonProps;
}

/** A Screen whose title bar names one of a project's routes, and the project. */
export function ProjectRouteFrame({
  routeName,
  project,
  addButton,
  ...screenProps
}: ProjectRouteFrameProps): ReactNode {
  const { t } = useTranslation('projects');
  const { isCompact } = useLayout();
  // A compact pane fills the screen and has its own header.
  const isTitleHidden = isCompact && Boolean(screenProps.pane);

  return (
    <Screen
      title={isTitleHidden ? undefined : t(`routes.${routeName}`)}
      subtitle={isCompact ? project?.name : undefined}
      titleAccessory={
        !isCompact &&
        project && <Pill icon="briefcase" label={project.name} style={styles.projectName} />
      }
      actions={project && addButton && canConfigureProject(project) && <AddButton {...addButton} />}
      maxWidth={sizes.listWidth}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  projectName: { marginLeft: spacing.xs, maxWidth: '45%' },
});
