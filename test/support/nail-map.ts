import { screen, within } from "@testing-library/react-native";

/** Returns the labels of the ten nails in the visible hand diagram, from left to right. */
export function getNailLabels(): string[] {
  const nails = within(screen.getByLabelText("Nail map")).getAllByLabelText(/^(Left|Right) /);
  return nails.map((nail) => nail.props.accessibilityLabel ?? nail.props["aria-label"]);
}
