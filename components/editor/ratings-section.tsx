import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";
import { StarRating } from "@/components/ui/star-rating";
import { Text } from "@/components/ui/text";
import { RATING_FIELDS, RATING_LABELS, type RatingField, type RecordFields } from "@/domain/record";
import { setDraftFields } from "@/store/record-draft";

export function RatingsSection(ratings: Pick<RecordFields, RatingField>): ReactNode {
  return (
    <Section title="Ratings">
      <ListGroup>
        {RATING_FIELDS.map((field) => (
          <View key={field} className="flex-row flex-wrap items-center justify-between py-0.5 pr-2 pl-4">
            <Text aria-hidden>{RATING_LABELS[field]}</Text>
            <StarRating
              label={RATING_LABELS[field]}
              value={ratings[field]}
              onChange={(rating) => setDraftFields({ [field]: rating })}
            />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
