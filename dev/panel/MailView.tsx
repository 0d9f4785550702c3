import { formatFileSize } from "@/lib/text/quantities";
import { downloadFile, type ComposedMail } from "../browser/sharing";

export function MailView({ mail }: { mail: ComposedMail }) {
  return (
    <section aria-label="Composed mail">
      <h2>Composed mail</h2>
      <p>To: {mail.recipients.join(", ")}</p>
      <p>Subject: {mail.subject}</p>
      <pre>{mail.body}</pre>
      {mail.attachments.map((file) => (
        <button
          key={file.name}
          title={formatFileSize(file.size)}
          onClick={() => downloadFile(file)}
        >
          {file.name}
        </button>
      ))}
    </section>
  );
}
