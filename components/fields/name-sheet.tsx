import uniqBy from "lodash-es/uniqBy";
import { type ReactNode, useState } from "react";
import { OptionList } from "@/components/fields/option-list";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { ListRow } from "@/components/ui/list-row";
import { QueryContent } from "@/components/ui/query-content";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { listNames, type NameTable } from "@/db/names";
import { salonNameSchema, tagNameSchema } from "@/domain/field-schemas";
import { getNameKey, createSearchMatcher } from "@/domain/text";
import { parseNameList, parseSingleName } from "@/domain/typed-names";
import { useDatabaseQuery } from "@/hooks/use-database-query";

const TABLE_OPTIONS = {
  salons: { title: "Salon", noun: "salon", schema: salonNameSchema, parseText: parseSingleName, optionRole: "radio" },
  tags: { title: "Tags", noun: "tag", schema: tagNameSchema, parseText: parseNameList, optionRole: "checkbox" },
} as const;

interface NameSheetProps {
  table: NameTable;
  selectedNames: readonly string[];
  /** Returns the message to show when `names` cannot be selected. Only tags can be several at once. */
  onSelect: (names: string[]) => string | undefined;
  onDeselect: (name: string) => void;
  onClose: () => void;
}

/**
 * Picks stored salons or tags, or takes a new name. Mount it to open it.
 * Closing it keeps a typed name, unless the text is a search that has matches.
 */
export function NameSheet({ table, selectedNames, onSelect, onDeselect, onClose }: NameSheetProps): ReactNode {
  const { title, noun, schema, parseText, optionRole } = TABLE_OPTIONS[table];
  const namesQuery = useDatabaseQuery(listNames, table);
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  const names = uniqBy([...(namesQuery.data ?? []), ...selectedNames], getNameKey);
  const selectedKeys = new Set(selectedNames.map(getNameKey));
  const singleSelection = optionRole === "radio" ? selectedNames[0] : undefined;
  const typedNames = parseText(text, names);
  const isBlank = typedNames.length === 0;
  const isList = typedNames.length > 1;
  const hasNewName = typedNames.some((name) => !names.includes(name));
  const options = names
    .filter(createSearchMatcher(text))
    .map((name) => ({ key: name, title: name, isSelected: selectedKeys.has(getNameKey(name)) }));

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  /** Returns false when `newNames` were refused. */
  function selectNames(newNames: string[]): boolean {
    const message = schema.array().safeParse(newNames).error?.issues[0]?.message ?? onSelect(newNames);
    setError(message);
    if (message === undefined) {
      setText("");
    }
    return message === undefined;
  }

  function pressOption(name: string): void {
    if (optionRole === "checkbox" && selectedKeys.has(getNameKey(name))) {
      onDeselect(name);
      changeText("");
    } else {
      selectNames([name]);
    }
  }

  function submitText(): boolean {
    return isBlank || selectNames(typedNames);
  }

  function closeSheet(): void {
    // A typed list can only be a search for a stored name that contains a comma.
    const isSearch = hasNewName && options.some((option) => !isList || option.title.includes(","));
    // Once the error is visible, a second attempt closes the sheet without the refused name.
    if (isSearch || error !== undefined || submitText()) {
      onClose();
    }
  }

  return (
    <Sheet isVisible title={title} height="full" onClose={closeSheet}>
      <SearchField
        aria-label={`Find or add a ${noun}`}
        placeholder={`Find or add a ${noun}`}
        shortPlaceholder="Find or add"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <FieldError message={error} className="pt-0" />
      {(hasNewName || isList) && (
        <Card>
          <ListRow
            title={`Add “${typedNames.join("”, “")}”`}
            icon="add"
            color="primary"
            trailing={null}
            onPress={submitText}
          />
        </Card>
      )}
      {isBlank && singleSelection !== undefined && (
        <Card>
          <ListRow
            title={`No ${noun}`}
            icon="close"
            color="primary"
            trailing={null}
            onPress={() => onDeselect(singleSelection)}
          />
        </Card>
      )}
      <QueryContent query={namesQuery}>
        {() => (
          <OptionList
            options={options}
            optionRole={optionRole}
            emptyMessage={isBlank ? `Type a name to add your first ${noun}.` : undefined}
            onPress={pressOption}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
