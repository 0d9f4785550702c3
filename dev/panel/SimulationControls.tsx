import { getSimulation, setSimulationValue, simulationChoices } from "../browser/simulation";

function ChoiceControl({ name, label }: { name: keyof typeof simulationChoices; label: string }) {
  function changeValue(value: string) {
    setSimulationValue(name, value);
    // On a phone, the app returns to the foreground after a change in the system settings.
    document.dispatchEvent(new Event("visibilitychange"));
  }

  return (
    <label>
      {label}
      <select
        defaultValue={getSimulation()[name]}
        onChange={({ target }) => changeValue(target.value)}
      >
        {simulationChoices[name].map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

export function SimulationControls() {
  return (
    <section>
      <h2>Simulated phone</h2>
      <ChoiceControl name="camera" label="Camera" />
      <ChoiceControl name="microphone" label="Microphone" />
      <ChoiceControl name="mailAccount" label="Mail account" />
      <ChoiceControl name="storage" label="Storage" />
      <label>
        Dictation hears
        <input
          defaultValue={getSimulation().spokenText}
          onChange={({ target }) => setSimulationValue("spokenText", target.value)}
        />
      </label>
    </section>
  );
}
