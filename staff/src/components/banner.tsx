import { CircleAlert, CircleCheck, Info } from 'lucide-react';
import type { PropsWithChildren, ReactElement } from 'react';

const ICONS = { primary: CircleCheck, neutral: Info, warning: Info, danger: CircleAlert };

export function Banner({
  tone,
  children,
}: PropsWithChildren<{ readonly tone: keyof typeof ICONS }>): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div className="banner" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon />
      <div>{children}</div>
    </div>
  );
}
