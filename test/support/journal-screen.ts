import { screen } from "@testing-library/react-native";

/** A card's label starts with its date, such as "March 1, 2025". */
const CARD_LABEL_PATTERN = /^[A-Z][a-z]+ \d+, \d{4}/;

/** Returns the labels of the record cards on screen, in order. */
export function getCardLabels(): string[] {
  const cards = screen.queryAllByRole("button", { name: CARD_LABEL_PATTERN });
  return cards.map((card) => card.props.accessibilityLabel ?? card.props["aria-label"]);
}
