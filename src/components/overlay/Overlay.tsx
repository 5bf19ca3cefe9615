import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { OverlayOptions } from './OverlayLayer';
import { OverlayContext } from './OverlayProvider';

/**
 * While mounted, renders `children` in a full-window layer of the OverlayProvider. They receive the
 * app's contexts and the screen's navigation; any other provider must be among `children`.
 */
export function Overlay({
  children,
  onClose,
  transition,
  backdropOpacity,
}: OverlayOptions): ReactNode {
  const id = useId();
  const dispatch = useRequiredContext(OverlayContext, 'OverlayProvider');
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => dispatch({ type: 'hide', id });
  }, [dispatch, id]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    dispatch({
      type: 'show',
      id,
      options: { children: content, onClose, transition, backdropOpacity },
    });
  }, [dispatch, id, navigation, route, children, onClose, transition, backdropOpacity]);

  return null;
}
