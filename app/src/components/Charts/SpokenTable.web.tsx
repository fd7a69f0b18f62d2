import type { CSSProperties } from 'react';
import type { SpokenTableProps } from './SpokenTable';

const unseen: CSSProperties = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
  contain: 'strict',
  userSelect: 'none',
};

/** A browser does not tell when a screen reader runs, so each chart carries its table out of sight. */
export function SpokenTable({ table: { columns, rows }, label }: SpokenTableProps) {
  return (
    <div style={unseen}>
      <table aria-label={label}>
        <tbody>
          <tr>
            {columns.map((heading, column) => (
              <th key={column} scope="col">
                {heading}
              </th>
            ))}
          </tr>
          {rows.map((row, index) => (
            <tr key={index}>
              <th scope="row">{row.label}</th>
              {row.cells.map(({ text }, column) => (
                <td key={column}>{text}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
