import { useEffect, useState } from "react";
import type { Device } from "@/lib/device";
import { getUserMessage } from "@/lib/errors";
import { Root } from "@/Root";
import { createBrowserDevice } from "../browser/device";
import type { ComposedMail } from "../browser/sharing";
import { loadSampleClaims } from "../samples/load-samples";
import { MailView } from "./MailView";
import { SimulationControls } from "./SimulationControls";
import "./preview.css";

/** The app at phone width beside the dev panel. In a narrow window the panel opens on demand. */
export function Preview() {
  const [device, setDevice] = useState<Device | null>(null);
  const [mail, setMail] = useState<ComposedMail | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [isLoadingSamples, setIsLoadingSamples] = useState(false);
  const [sampleError, setSampleError] = useState<string | null>(null);

  useEffect(() => {
    void createBrowserDevice({
      showSettings: () => setIsPanelOpen(true),
      showMail(composedMail) {
        setMail(composedMail);
        setIsPanelOpen(true);
      },
    }).then(setDevice);
  }, []);

  if (!device) return null;

  // The app is unmounted meanwhile, because only one repository may write to the data directory.
  const loadSamples = async () => {
    setIsLoadingSamples(true);
    try {
      await loadSampleClaims(device);
      location.assign("/");
    } catch (error) {
      setSampleError(getUserMessage(error));
      setIsLoadingSamples(false);
    }
  };

  return (
    <div className="preview">
      <main className="preview-phone">{!isLoadingSamples && <Root device={device} />}</main>
      <aside className="preview-panel" aria-label="Dev panel" data-open={isPanelOpen}>
        <button className="preview-close" onClick={() => setIsPanelOpen(false)}>
          Return to the app
        </button>
        <h1>Dev panel</h1>
        {mail && <MailView mail={mail} />}
        <SimulationControls />
        <section>
          <h2>Sample data</h2>
          <button disabled={isLoadingSamples} onClick={loadSamples}>
            {isLoadingSamples ? "Loading…" : "Load sample claims"}
          </button>
          {sampleError && <p role="alert">{sampleError}</p>}
        </section>
      </aside>
    </div>
  );
}
