import { router } from "expo-router";
import { useState } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import type { Option } from "@/components/ui/options";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { APP_NAME } from "@/constants/labels";
import { useClaimList } from "@/hooks/claims";
import { useTables } from "@/hooks/store";
import type { ClaimSortKey } from "@/lib/claims/claim-list";
import { ClaimCard } from "./ClaimCard";
import { filterByStatus, StatusFilter, type StatusFilterValue } from "./StatusFilter";

const SORT_OPTIONS: Option<ClaimSortKey>[] = [
  { value: "updatedAt", label: "Last changed", icon: "time-outline" },
  { value: "damageAt", label: "Damage date", icon: "calendar-outline" },
];

function openNewClaim(): void {
  router.navigate("/claims/new");
}

function ClaimList() {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const [statusFilter, setStatusFilter] = useState<StatusFilterValue>("all");
  const [sortKey, setSortKey] = useState<ClaimSortKey>("updatedAt");
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { matchingClaims, attachmentCounts } = useClaimList(query, sortKey);
  const visibleClaims = filterByStatus(matchingClaims, statusFilter);

  function clearFilters() {
    setQuery("");
    setStatusFilter("all");
  }

  return (
    <>
      <View className="gap-2.5 border-b border-line bg-card pb-3 pt-1">
        <View className="flex-row items-center gap-2 px-3">
          <SearchField label="Search claims" value={query} onChangeText={setQuery} />
          <IconButton icon="swap-vertical" label="Sort" onPress={() => setIsSortSheetOpen(true)} />
        </View>
        <StatusFilter claims={matchingClaims} value={statusFilter} onChange={setStatusFilter} />
      </View>
      {visibleClaims.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="No matching claims"
          message="Try other words or another status."
        >
          <Button variant="secondary" label="Show all claims" onPress={clearFilters} />
        </EmptyState>
      ) : (
        <FlatList
          data={visibleClaims}
          renderItem={({ item }) => (
            <ClaimCard claim={item} attachmentCount={attachmentCounts.get(item.id) ?? 0} />
          )}
          initialNumToRender={7}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            gap: 10,
            padding: 12,
            paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
          }}
        />
      )}
      <FloatingButton label="New claim" onPress={openNewClaim} />
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          selectedValue={sortKey}
          onSelect={setSortKey}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ClaimListScreen() {
  const hasClaims = useTables().claims.length > 0;
  return (
    <Screen
      isHome
      title={APP_NAME}
      headerActions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      }
    >
      {hasClaims ? (
        <ClaimList />
      ) : (
        <EmptyState
          icon="folder-open-outline"
          title="No claims yet"
          message="Start one as soon as you find damage. A title is all you need."
        >
          <Button icon="add" label="New claim" onPress={openNewClaim} />
        </EmptyState>
      )}
    </Screen>
  );
}
