import React from 'react';
import type {DeviceControls} from '../fakes/DeviceControls';
import ControlRow from './ControlRow';

const VISIBLE_EVENT_COUNT = 10;

interface ControlPanelProps {
  controls: DeviceControls;
  standInUrl: string;
}

const ControlPanel: React.FC<ControlPanelProps> = ({controls, standInUrl}) => (
  <>
    <h1>Stand-ins</h1>
    <a href={`${standInUrl}/inspect/mail`} target="_blank">
      Mail log
    </a>
    <a href={`${standInUrl}/inspect/llm`} target="_blank">
      AI log
    </a>
    <h2>Device</h2>
    {controls.definitions.map(definition => (
      <ControlRow
        key={definition.name}
        definition={definition}
        value={controls.values[definition.name]}
        onChange={value => controls.setValue(definition.name, value)}
      />
    ))}
    <h2>Sent to the device</h2>
    <ul>
      {controls.events.slice(-VISIBLE_EVENT_COUNT).map((event, index) => (
        <li key={index}>
          {event.name}: {JSON.stringify(event.payload)}
        </li>
      ))}
    </ul>
  </>
);

export default ControlPanel;
