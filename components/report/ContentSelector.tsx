import { memo } from "react";
import { View } from "react-native";
import type { ClaimFileProps } from "@/components/claims/claim-route";
import { ThumbnailSelector } from "@/components/media/ThumbnailSelector";
import { Checkbox } from "@/components/ui/Checkbox";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { partyRoleLabels } from "@/constants/labels";
import { setMembership } from "@/lib/collections/sets";
import { labelAttachments } from "@/lib/media/attachment-kinds";
import { getPartyName } from "@/lib/parties/party-details";
import {
  hasSectionContent,
  OPTIONAL_SECTIONS,
  PHOTOS_PER_PAGE_OPTIONS,
  sectionTitles,
  type OptionalSection,
  type ReportSelection,
} from "@/lib/report/content";
import { collapseWhitespace } from "@/lib/text/normalization";
import { formatDateTime } from "@/lib/time/timestamps";

const PER_PAGE_OPTIONS = PHOTOS_PER_PAGE_OPTIONS.map((value) => ({ value, label: String(value) }));

interface ContentSelectorProps extends ClaimFileProps {
  selection: ReportSelection;
  onChange(selection: ReportSelection): void;
}

function SectionItems({
  section,
  claimFile,
  selection,
  onChange,
}: ContentSelectorProps & { section: OptionalSection }) {
  const isSelected = (id: string) => !selection.excludedIds.has(id);

  function setSelected(ids: string[], shouldSelect: boolean) {
    onChange({
      ...selection,
      excludedIds: setMembership(selection.excludedIds, ids, !shouldSelect),
    });
  }

  function renderItem(id: string, label: string, description: string) {
    return (
      <View key={id} className="pl-9">
        <Checkbox
          label={label}
          description={description}
          isChecked={isSelected(id)}
          onPress={() => setSelected([id], !isSelected(id))}
        />
      </View>
    );
  }

  switch (section) {
    case "description":
    case "cause":
    case "insurance":
      return null;
    case "parties":
      return claimFile.parties.map((party) =>
        renderItem(party.id, getPartyName(party), partyRoleLabels[party.role]),
      );
    case "notes":
      return claimFile.notes.map((note) =>
        renderItem(note.id, formatDateTime(note.createdAt), collapseWhitespace(note.text)),
      );
    case "photos":
    case "sketches":
    case "documents":
      return (
        <>
          <ThumbnailSelector
            groupName={section}
            items={labelAttachments(claimFile.attachments, section)}
            isSelected={isSelected}
            onChange={setSelected}
          />
          {section === "photos" && (
            <View className="px-4 pb-4">
              <ChipGroup
                label="Photos per page"
                options={PER_PAGE_OPTIONS}
                value={selection.photosPerPage}
                onChange={(photosPerPage) => onChange({ ...selection, photosPerPage })}
              />
            </View>
          )}
        </>
      );
  }
}

// Memoised, so that typing the name and progress updates do not render every checkbox again.
export const ContentSelector = memo(function ContentSelector(props: ContentSelectorProps) {
  const { claimFile, selection, onChange } = props;
  const sections = OPTIONAL_SECTIONS.filter((section) => hasSectionContent(claimFile, section));
  const isIncluded = (section: OptionalSection) => !selection.excludedSections.has(section);

  function toggleSection(section: OptionalSection) {
    const excludedSections = setMembership(
      selection.excludedSections,
      [section],
      isIncluded(section),
    );
    onChange({ ...selection, excludedSections });
  }

  return (
    <Section hasRows title="Include" icon="list-outline">
      {sections.length === 0 && (
        <Text color="secondary" className="p-4">
          This claim has no photos or details yet, so the report will have only its cover and your
          signature.
        </Text>
      )}
      {sections.map((section) => (
        <View key={section} className="border-t border-inset">
          <Checkbox
            label={sectionTitles[section]}
            isChecked={isIncluded(section)}
            onPress={() => toggleSection(section)}
          />
          {isIncluded(section) && <SectionItems section={section} {...props} />}
        </View>
      ))}
      <View className="border-t border-inset">
        <Checkbox
          label="Digital seal"
          description="PDF readers that check seals show whether the file was changed."
          isChecked={selection.isSealed}
          onPress={() => onChange({ ...selection, isSealed: !selection.isSealed })}
        />
      </View>
    </Section>
  );
});
