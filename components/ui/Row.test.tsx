import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { Row } from './Row';

async function renderRow(fontScale: number): Promise<void> {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await render(<Row title="Heart rate monitoring" leading={<View testID="leading" />} />);
}

it('shows the leading element at the default font scale', async () => {
  await renderRow(1);

  expect(screen.queryByTestId('leading')).not.toBeNull();
});

it('omits the leading element at a font scale of 2', async () => {
  await renderRow(2);

  expect(screen.queryByTestId('leading')).toBeNull();
});
