import { screen } from '@testing-library/react-native';
import { createLine } from '../../../../test/departuresFixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { LineBadge } from '../LineBadge';

const api = setUpMockApi();

function renderBadge(colour: string, textColour: string | null) {
  return renderApp(api, {
    element: <LineBadge line={createLine({ colour, textColour })} />,
  });
}

it.each([
  ['#002060', '#FFE900', '#FFE900'],
  ['#FFE900', '#FFFFFF', '#000000'],
  ['#002060', '#000000', '#FFFFFF'],
  ['#FFFFFF', null, '#000000'],
])(
  'on %s, writes the text colour %s as %s',
  async (colour, textColour, expected) => {
    await renderBadge(colour, textColour);

    expect(screen.getByText('6')).toHaveStyle({ color: expected });
  }
);

it('outlines a white line', async () => {
  await renderBadge('#FFFFFF', null);

  expect(screen.getByTestId('line-badge')).toHaveStyle({
    borderColor: '#66666B',
  });
});
