import { screen } from '@testing-library/react-native';

export function getBrowseCount() {
  return Number(screen.getByText(/^[\d,]+ palettes?$/).props.children.replace(/\D/g, ''));
}

/** Returns the accessibility label of each mounted card: its name, mood and color count. */
export function getCardLabels() {
  return screen.getAllByLabelText(/, \d+ colors/).map((card) => card.props.accessibilityLabel);
}
