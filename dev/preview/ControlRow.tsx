import React, {useState} from 'react';
import type {ControlDefinition, ControlValue} from '../fakes/DeviceControls';

interface ControlRowProps {
  definition: ControlDefinition;
  value: ControlValue | undefined;
  onChange: (value: ControlValue) => void;
}

const ControlRow: React.FC<ControlRowProps> = ({
  definition: {kind, name, label, options},
  value,
  onChange,
}) => {
  const [argument, setArgument] = useState('');

  const handleSubmit = (event: React.FormEvent) => {
    event.preventDefault();
    if (kind === 'action') {
      onChange(argument);
    }
  };

  return (
    <form onSubmit={handleSubmit}>
      <label htmlFor={name}>{label}</label>
      {kind === 'toggle' && (
        <input
          id={name}
          type="checkbox"
          checked={value === true}
          onChange={event => onChange(event.target.checked)}
        />
      )}
      {kind === 'select' && (
        <select
          id={name}
          value={String(value)}
          onChange={event => onChange(event.target.value)}>
          {options?.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      )}
      {kind === 'text' && (
        <input
          id={name}
          type="text"
          defaultValue={String(value)}
          onChange={event => onChange(event.target.value)}
        />
      )}
      {kind === 'action' && (
        <>
          <input
            id={name}
            type="text"
            value={argument}
            onChange={event => setArgument(event.target.value)}
          />
          <button>Send</button>
        </>
      )}
    </form>
  );
};

export default ControlRow;
