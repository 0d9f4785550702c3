import { Notice } from "@/components/ui/Notice";
import { LARGE_REPORT_IMAGE_COUNT } from "@/lib/report/content";
import { MAX_MAILABLE_REPORT_BYTES } from "@/lib/report/images/size-model";
import type { ReportPlan } from "@/lib/report/layout/plan";
import { formatFileSize } from "@/lib/text/quantities";

export function SizeWarning({
  plan,
  estimatedBytes,
}: {
  plan: ReportPlan;
  estimatedBytes: number;
}) {
  const sentences: string[] = [];
  if (plan.figures.length > LARGE_REPORT_IMAGE_COUNT) {
    sentences.push(`With more than ${LARGE_REPORT_IMAGE_COUNT} images, the file may be large.`);
  }
  if (estimatedBytes > MAX_MAILABLE_REPORT_BYTES) {
    const { columnCount, figures } = plan.grids.photos;
    const canUseSmallerPhotos = columnCount === 1 && figures.length > 0;
    sentences.push(
      `At about ${formatFileSize(estimatedBytes)} it may be too big to email.`,
      canUseSmallerPhotos
        ? "Four photos per page makes it smaller."
        : "Untick some images to make it smaller.",
    );
  }
  return sentences.length > 0 ? <Notice severity="warning" message={sentences.join(" ")} /> : null;
}
