// One icon from the set that the app uses. It is decoration: a word always stands beside it.
export function Icon({ path, directional }: { path: string; directional?: boolean }) {
  return (
    <svg className={directional ? 'icon directional' : 'icon'} viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
