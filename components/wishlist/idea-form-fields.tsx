import type { ComponentRef, ReactNode, Ref } from "react";
import { View } from "react-native";
import { PhotosField } from "@/components/fields/photos-field";
import { TagsField } from "@/components/fields/tags-field";
import { FieldError } from "@/components/ui/field-error";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { IDEA_PIN_LABELS, IDEA_PINS, type IdeaFields } from "@/domain/idea";
import type { IdeaFieldErrors } from "@/domain/idea-draft";
import type { Photo } from "@/domain/photo";
import type { PhotoIntake } from "@/hooks/use-photo-intake";

/** The fields that can be invalid, in the order of the form. */
export const ERROR_FIELDS = ["photos", "title", "notes", "tagNames"] as const;
export type ErrorField = (typeof ERROR_FIELDS)[number];

interface IdeaFormFieldsProps {
  fields: IdeaFields;
  errors: IdeaFieldErrors;
  showsPin: boolean;
  photoIntake: PhotoIntake;
  getAnchorRef: (field: ErrorField) => Ref<ComponentRef<typeof View>>;
  onChange: (changes: Partial<IdeaFields>) => void;
  onSample: (photo: Photo) => void;
}

export function IdeaFormFields(props: IdeaFormFieldsProps): ReactNode {
  const { fields, errors, showsPin, photoIntake, getAnchorRef, onChange, onSample } = props;
  return (
    <>
      <View ref={getAnchorRef("photos")} collapsable={false}>
        <PhotosField
          photos={fields.photos}
          intake={photoIntake}
          error={errors.photos}
          onChange={(photos) => onChange({ photos })}
          sampleLabel="Find by color"
          onSample={onSample}
        />
      </View>
      <View ref={getAnchorRef("title")} collapsable={false}>
        <TextField
          label="Title"
          placeholder="Soft French, mocha chrome…"
          returnKeyType="done"
          value={fields.title}
          error={errors.title}
          onChangeText={(title) => onChange({ title })}
        />
      </View>
      {showsPin && (
        <Section title="Pin">
          <SegmentedControl
            aria-label="Pin"
            options={IDEA_PINS}
            labels={IDEA_PIN_LABELS}
            value={fields.pin}
            onChange={(pin) => onChange({ pin })}
          />
        </Section>
      )}
      <View ref={getAnchorRef("notes")} collapsable={false}>
        <TextField
          label="Notes"
          placeholder="Shape, shades, what to ask for"
          multiline
          value={fields.notes}
          error={errors.notes}
          onChangeText={(notes) => onChange({ notes })}
        />
      </View>
      <View ref={getAnchorRef("tagNames")} collapsable={false}>
        <TagsField tagNames={fields.tagNames} onChange={(tagNames) => onChange({ tagNames })} />
        <FieldError message={errors.tagNames} />
      </View>
    </>
  );
}
