import fs from "node:fs/promises";
import type { FileChooser, Locator, Page } from "@playwright/test";
import { SIMULATION_STORAGE_KEY, type Simulation } from "../browser/simulation";

type InputFiles = Parameters<FileChooser["setFiles"]>[0];
/** A position as fractions of the canvas's width and height. */
type RelativePoint = [x: number, y: number];

const SIGNATURE_POINTS = Array.from({ length: 60 }, (_, index): RelativePoint => {
  const amplitude = 0.3 / (1 + index / 14);
  return [
    0.14 + index * 0.011 - 0.04 * Math.cos(index * 0.6),
    0.56 - amplitude * Math.sin(index * 0.6 + 3),
  ];
});

/** Operates the app in the browser preview as a user would. Shared by the tests and the benchmark. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getCheckbox(name: string | RegExp): Locator {
    return this.page.getByRole("checkbox", { name, exact: true });
  }

  getImage(name: string): Locator {
    return this.page.getByRole("img", { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async tapRadio(name: string): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
  }

  async selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.tapButton(new RegExp(`^${fieldLabel}:`));
    await this.tapRadio(optionLabel);
  }

  async fillFields(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.getField(label).fill(value);
  }

  async chooseFiles(buttonName: string, files: InputFiles): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles(files);
  }

  async downloadFile(buttonName: string): Promise<{ name: string; buffer: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tapButton(buttonName),
    ]);
    return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
  }

  async setSimulation(simulation: Partial<Simulation>): Promise<void> {
    const entry = { key: SIMULATION_STORAGE_KEY, value: JSON.stringify(simulation) };
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), entry);
  }

  /** Also restarts a running app. */
  async launchApp(): Promise<void> {
    await this.page.goto("/");
  }

  async acceptDisclaimer(): Promise<void> {
    await this.tapButton("Understood");
    await this.getButton("Settings").waitFor();
  }

  /** Starts on the Claim List and ends on Claim Detail. `values` are keyed by field label. */
  async createClaim(values: Record<string, string>): Promise<void> {
    await this.tapButton("New claim");
    await this.fillFields(values);
    await this.tapButton("Save");
    await this.getButton("Create Report").waitFor();
  }

  async openClaim(title: string): Promise<void> {
    await this.page.getByRole("button", { name: title }).click();
  }

  async openAddMenu(): Promise<void> {
    await this.openTab("Media");
    await this.tapButton("Add");
  }

  async addFiles(action: "Take photo" | "Choose photo" | "Import file", files: InputFiles) {
    await this.openAddMenu();
    await this.chooseFiles(action, files);
  }

  async waitForMediaCount(count: number): Promise<void> {
    await this.page.getByRole("tab", { name: `Media ${count}`, exact: true }).waitFor();
  }

  async addParty(role: string, values: Record<string, string>): Promise<void> {
    await this.openTab("Parties");
    await this.tapButton("Add party");
    await this.selectOption("Role", role);
    await this.fillFields(values);
    await this.tapButton("Save");
    await this.getButton("Add party").waitFor();
  }

  async addNote(text: string): Promise<void> {
    await this.openTab("Notes");
    await this.tapButton("Add note");
    await this.fillFields({ Note: text });
    await this.tapButton("Save");
    await this.getButton("Add note").waitFor();
  }

  async drawStroke(canvasLabel: string, points: RelativePoint[]): Promise<void> {
    const box = await this.getImage(canvasLabel).boundingBox();
    if (!box) throw new Error(`canvas "${canvasLabel}" is not visible`);
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height);
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async drawSignature(): Promise<void> {
    await this.drawStroke("Signature pad", SIGNATURE_POINTS);
  }

  /** Starts on Claim Detail and ends on the Signature Pad. */
  async openSignaturePad(): Promise<void> {
    await this.tapButton("Create Report");
    await this.fillFields({ "Reporter name": "Maya Lindqvist" });
    await this.tapButton("Sign");
  }

  /** Starts on Claim Detail and ends on the Report Builder, ready for "Generate PDF". */
  async signReport(): Promise<void> {
    await this.openSignaturePad();
    await this.drawSignature();
    await this.tapButton("Confirm");
    await this.getButton("Sign again").waitFor();
  }

  /** Ends on the report preview. */
  async generatePdf(): Promise<void> {
    await this.tapButton("Generate PDF");
    await this.getImage("PDF page 1").waitFor();
  }
}
