import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../testing';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Popover } from '../Popover';

const LARGEST_IOS_FONT_SCALE = 3.571;

describe('AppText', () => {
  it.each([
    [1, 1],
    [2, 2],
  ])(
    'at font scale %d, truncates a name after %d line(s)',
    async (fontScale, expectedLineCount) => {
      await renderComponent(<AppText numberOfLines={1}>Maya</AppText>, { fontScale });
      expect(screen.getByText('Maya')).toHaveProp('numberOfLines', expectedLineCount);
    },
  );

  it('keeps one line when it has a size limit of its own', async () => {
    await renderComponent(
      <AppText numberOfLines={1} maxFontSizeMultiplier={1.5}>
        Home
      </AppText>,
      { fontScale: 2 },
    );
    expect(screen.getByText('Home')).toHaveProp('numberOfLines', 1);
  });
});

describe('ListRow', () => {
  const row = <ListRow title="Maya" detail={<AppText>Owner</AppText>} />;

  it('puts its detail beside the texts', async () => {
    await renderComponent(row);
    expect(screen.getByText('Maya').parent).not.toContainElement(screen.getByText('Owner'));
  });

  it('stacks its detail below large texts', async () => {
    await renderComponent(row, { fontScale: 2 });
    expect(screen.getByText('Maya').parent).toContainElement(screen.getByText('Owner'));
  });
});

describe('Popover', () => {
  it.each([
    [1, 260],
    [1.5, 390],
    [LARGEST_IOS_FONT_SCALE, 520],
  ])('at font scale %d, is %d wide', async (fontScale, expectedWidth) => {
    await renderComponent(
      <Popover width={260}>
        <AppText>Rename</AppText>
      </Popover>,
      { size: 'tablet', fontScale },
    );
    expect(screen.getByText('Rename').parent).toHaveStyle({ width: expectedWidth });
  });
});
