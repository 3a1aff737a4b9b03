import type { ComponentRef, ReactNode, Ref } from "react";
import { View } from "react-native";
import { ColorsSection } from "@/components/editor/colors-section";
import { LastSetupChip } from "@/components/editor/last-setup-chip";
import { PriceField } from "@/components/editor/price-field";
import { StyleSections } from "@/components/editor/style-sections";
import { TechnicianField } from "@/components/editor/technician-field";
import { useColorActions } from "@/components/editor/use-color-actions";
import { VisitGroup } from "@/components/editor/visit-group";
import { PhotosField } from "@/components/fields/photos-field";
import { TagsField } from "@/components/fields/tags-field";
import { RatingRows } from "@/components/record/rating-rows";
import { Deferred } from "@/components/ui/deferred";
import { Section } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { getSuggestedDate, isVisitSetupEmpty } from "@/domain/draft-prefill";
import type { RecordDraft, RecordFieldErrors } from "@/domain/record-draft";
import type { PhotoIntake } from "@/hooks/use-photo-intake";
import { setDraftFields } from "@/store/record-draft";

/** The fields that can hold an invalid value, from top to bottom. The other controls refuse invalid input. */
export const ERROR_FIELDS = ["photos", "date", "colors", "technique", "technician", "price", "notes"] as const;
export type ErrorField = (typeof ERROR_FIELDS)[number];

interface RecordFormFieldsProps {
  draft: RecordDraft;
  errors: RecordFieldErrors;
  photoIntake: PhotoIntake;
  getAnchorRef: (field: ErrorField) => Ref<ComponentRef<typeof View>>;
}

/** Each section receives only its own fields, so typing in one does not render the whole form. */
export function RecordFormFields({ draft, errors, photoIntake, getAnchorRef }: RecordFormFieldsProps): ReactNode {
  const { fields, origin } = draft;
  const { wearRating, finishRating, designRating } = fields;
  const { sampleColor } = useColorActions();
  return (
    <>
      <View ref={getAnchorRef("photos")} collapsable={false}>
        <PhotosField
          showsRoles
          photos={fields.photos}
          intake={photoIntake}
          error={errors.photos}
          onChange={(photos) => setDraftFields({ photos })}
          onSample={(photo) => sampleColor({ photoId: photo.id })}
        />
      </View>
      <View ref={getAnchorRef("date")} collapsable={false}>
        <VisitGroup
          date={fields.date}
          suggestedDate={getSuggestedDate(draft)}
          dateError={errors.date}
          salonName={fields.salonName}
          nails={fields.nails}
        />
      </View>
      {origin !== "edit" && isVisitSetupEmpty(fields) && <LastSetupChip />}
      <View ref={getAnchorRef("colors")} collapsable={false}>
        <ColorsSection colors={fields.colors} hasPhotos={fields.photos.length > 0} error={errors.colors} />
      </View>
      <StyleSections shape={fields.shape} length={fields.length} type={fields.type} />
      <Deferred>
        <View ref={getAnchorRef("technique")} collapsable={false}>
          <TextField
            multiline
            label="Technique"
            placeholder="French tips, chrome, two thin coats…"
            value={fields.technique}
            error={errors.technique}
            onChangeText={(technique) => setDraftFields({ technique })}
          />
        </View>
        <View ref={getAnchorRef("technician")} collapsable={false}>
          <TechnicianField technician={fields.technician} error={errors.technician} />
        </View>
        <View ref={getAnchorRef("price")} collapsable={false}>
          <PriceField priceText={fields.priceText} currency={fields.currency} error={errors.price} />
        </View>
        <TagsField tagNames={fields.tagNames} onChange={(tagNames) => setDraftFields({ tagNames })} />
        <Section title="Ratings">
          <RatingRows
            ratings={{ wearRating, finishRating, designRating }}
            onChange={(field, rating) => setDraftFields({ [field]: rating })}
          />
        </Section>
        <View ref={getAnchorRef("notes")} collapsable={false}>
          <TextField
            multiline
            label="Notes"
            placeholder="Anything to remember for next time"
            value={fields.notes}
            error={errors.notes}
            onChangeText={(notes) => setDraftFields({ notes })}
          />
        </View>
      </Deferred>
    </>
  );
}
