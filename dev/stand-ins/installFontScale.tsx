import { createContext, use, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The shape of react-native-web's Text and TextInput. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Nested text inherits these props, as on a device. */
const ScalingContext = createContext<ScalingProps>({ allowFontScaling: true });

/**
 * Simulates the system's text size, which react-native-web lacks. Scaling is linear, as on iOS;
 * Android 14 and later enlarge large fonts less.
 */
export function installFontScale(fontScale: number): void {
  // react-native-web resets the scale on each resize. This listener precedes the app's.
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput]) {
    scaleComponentFont(component as unknown as ForwardRefComponent, fontScale);
  }
}

function scaleComponentFont(component: ForwardRefComponent, fontScale: number): void {
  const renderUnscaled = component.render;

  component.render = function ScaledText(props, ref) {
    'use no memo';
    const inheritedProps = use(ScalingContext);
    const {
      allowFontScaling = inheritedProps.allowFontScaling,
      maxFontSizeMultiplier = inheritedProps.maxFontSizeMultiplier,
    } = props;
    const factor = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * factor,
      lineHeight: lineHeight && lineHeight * factor,
    };
    return (
      <ScalingContext value={{ allowFontScaling, maxFontSizeMultiplier }}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </ScalingContext>
    );
  };
}
