import { cleanup, render, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { Button } from '../ui/Button';
import { SheetBody } from './SheetBody';

const FOOTNOTE = 'You can’t undo this.';

afterEach(cleanup);

it.each([
  { fontScale: 1, isScrollable: false },
  { fontScale: 2, isScrollable: true },
])(
  'at fontScale $fontScale, isScrollable is $isScrollable for the footer',
  ({ fontScale, isScrollable }) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

    render(<SheetBody title="Accept?" footnote={FOOTNOTE} footer={<Button label="Accept" />} />);

    const scrollView = within(screen.UNSAFE_getByType(ScrollView));
    expect(screen.getByText(FOOTNOTE)).toBeOnTheScreen();
    expect(scrollView.queryByText(FOOTNOTE) !== null).toBe(isScrollable);
  },
);
