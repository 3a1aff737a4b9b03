import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { ListGroup } from "@/components/ui/list-group";
import { StarRating } from "@/components/ui/star-rating";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { type Rating, RATING_FIELDS, RATING_LABELS, type RatingField } from "@/domain/record";

/** In a narrower window, the longest label and five 44-point stars do not fit on one line. */
const MIN_SINGLE_LINE_WIDTH = 340;

interface RatingRowsProps {
  ratings: Record<RatingField, Rating | null>;
  onChange: (field: RatingField, rating: Rating | null) => void;
}

export function RatingRows({ ratings, onChange }: RatingRowsProps): ReactNode {
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < MIN_SINGLE_LINE_WIDTH;
  return (
    <ListGroup>
      {RATING_FIELDS.map((field) => (
        <View
          key={field}
          className={
            isStacked ? "items-start px-2 pt-2" : "flex-row flex-wrap items-center justify-between px-2 py-0.5"
          }
        >
          <Text aria-hidden className="pl-2">
            {RATING_LABELS[field]}
          </Text>
          <StarRating
            label={RATING_LABELS[field]}
            value={ratings[field]}
            onChange={(rating) => onChange(field, rating)}
          />
        </View>
      ))}
    </ListGroup>
  );
}
