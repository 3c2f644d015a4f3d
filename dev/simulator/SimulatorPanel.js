import { useSyncExternalStore } from 'react';
import { SIMULATOR_ACTIONS, SIMULATOR_SWITCHES } from './simulator';

const SimulatorPanel = ({ simulator }) => {
  const state = useSyncExternalStore(
    simulator.subscribeToState,
    simulator.getState,
  );

  return (
    <>
      <h2>Simulator</h2>
      {Object.entries(SIMULATOR_SWITCHES).map(([section, switches]) => (
        <fieldset key={section}>
          <legend>{section}</legend>
          {Object.entries(switches).map(([name, label]) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={Boolean(state[name])}
                onChange={event =>
                  simulator.setState({ [name]: event.target.checked })
                }
              />
              {label}
            </label>
          ))}
          {Object.entries(SIMULATOR_ACTIONS[section] ?? {}).map(
            ([name, label]) => (
              <button
                key={name}
                type="button"
                onClick={() => simulator.setState({ [name]: true })}
              >
                {label}
              </button>
            ),
          )}
        </fieldset>
      ))}
    </>
  );
};

export default SimulatorPanel;
