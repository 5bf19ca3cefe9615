import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput, View } from 'react-native';

import { renderComponent } from '../../testing';
import { FormScrollView } from '../FormScrollView';
import { Screen } from '../Screen';

describe('Screen', () => {
  it('avoids the keyboard from its position below the app bar', async () => {
    jest.mocked(View.prototype.measureInWindow).mockImplementationOnce((report) => report(0, 84));
    await renderComponent(
      <Screen>
        <Text>Content</Text>
      </Screen>,
    );

    await fireEvent(screen.getByTestId('screen'), 'layout');

    const [avoidingView] = screen.container.queryAll(({ props }) => props.behavior === 'padding');
    expect(avoidingView).toHaveProp('keyboardVerticalOffset', 84);
  });
});

describe('FormScrollView', () => {
  const { getNativeScrollRef, scrollTo } = jest.mocked(ScrollView.prototype);

  async function focusInputAt(top) {
    getNativeScrollRef.mockReturnValue({});
    scrollTo.mockClear();
    await render(
      <FormScrollView testID="form">
        <TextInput />
      </FormScrollView>,
    );
    const target = { measureLayout: (_viewport, report) => report(0, top, 300, 44) };
    await fireEvent(screen.getByTestId('form'), 'focus', { target });
  }

  function resizeViewport(height) {
    return fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
  }

  it('scrolls to a focused input that the keyboard hides', async () => {
    await focusInputAt(300);
    await resizeViewport(200);
    expect(scrollTo).toHaveBeenCalledWith({ y: 176, animated: false });
  });

  it('stays in position while the focused input is visible', async () => {
    await focusInputAt(100);
    await resizeViewport(200);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('keeps the top of the input visible in a very short viewport', async () => {
    await focusInputAt(300);
    await resizeViewport(50);
    expect(scrollTo).toHaveBeenCalledWith({ y: 300, animated: false });
  });
});
