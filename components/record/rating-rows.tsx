import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/list-group";
import { StarRating } from "@/components/ui/star-rating";
import { Text } from "@/components/ui/text";
import { useIsCompact } from "@/components/ui/theme";
import { type Rating, RATING_FIELDS, RATING_LABELS, type RatingField } from "@/domain/record";

interface RatingRowsProps {
  ratings: Record<RatingField, Rating | null>;
  onChange: (field: RatingField, rating: Rating | null) => void;
}

export function RatingRows({ ratings, onChange }: RatingRowsProps): ReactNode {
  const isStacked = useIsCompact();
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
