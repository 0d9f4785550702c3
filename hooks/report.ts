import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "@/context/ServicesContext";
import type { ClaimFile } from "@/lib/claims/claim-file";
import { computeContentDigest } from "@/lib/report/content-digest";
import { generateReport, type ReportRequest } from "@/lib/report/generate-report";
import { prepareImages } from "@/lib/report/images/prepare-images";
import { PrintImageCache } from "@/lib/report/images/print-image-cache";
import { estimateReportBytes } from "@/lib/report/images/size-model";
import type { ReportPlan } from "@/lib/report/layout/plan";
import { deleteReport } from "@/lib/report/report-commands";
import type { Report } from "@/shared/report";
import { useTask } from "./tasks";

/** Lets a run of checkbox taps finish before images are encoded for the new selection. */
const PREPARE_DELAY_MS = 300;

/** Prepares the images of `plan` in the background, and refines the size estimate when done. */
export function usePreparedImages(plan: ReportPlan) {
  const services = useServices();
  const [imageCache] = useState(() => new PrintImageCache(services));
  const [measured, setMeasured] = useState<{ plan: ReportPlan; byteCount: number } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      prepareImages(imageCache, plan, { signal: controller.signal })
        .then(({ estimatedReportBytes }) => setMeasured({ plan, byteCount: estimatedReportBytes }))
        // Generation repeats the step that failed, and reports its error.
        .catch(() => undefined);
    }, PREPARE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [imageCache, plan]);

  useEffect(() => () => void imageCache.deleteImages(), [imageCache]);

  const modelledBytes = useMemo(() => estimateReportBytes(plan), [plan]);
  const estimatedBytes = measured?.plan === plan ? measured.byteCount : modelledBytes;
  return { imageCache, estimatedBytes };
}

export function useGenerateReport() {
  const services = useServices();
  return useTask((request: ReportRequest, options) => generateReport(services, request, options), {
    meta: { showsErrorInline: true },
  });
}

export function useDeleteReport() {
  const services = useServices();
  return useMutation({ mutationFn: (reportId: string) => deleteReport(services, reportId) });
}

/** Returns a predicate that tells whether the claim's content changed after a report was signed. */
export function useIsReportOutdated(claimFile: ClaimFile): (report: Report) => boolean {
  const { crypto } = useServices();
  const { data: contentDigest } = useQuery({
    // Every change to a child row refreshes `claim.updatedAt`, and with it this key.
    queryKey: ["contentDigest", claimFile.claim],
    queryFn: () => computeContentDigest(crypto, claimFile),
    enabled: claimFile.reports.length > 0,
    placeholderData: (previousDigest) => previousDigest,
  });
  return (report) => contentDigest !== undefined && report.contentDigest !== contentDigest;
}
