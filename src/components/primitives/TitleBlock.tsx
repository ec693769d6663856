import { Text } from './Text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'heading';
  /** The maximum number of lines. The default is no limit. */
  titleLineCount?: number;
  subtitleLineCount?: number;
}

export function TitleBlock({
  title,
  subtitle,
  variant = 'heading',
  titleLineCount,
  subtitleLineCount,
}: TitleBlockProps) {
  return (
    <>
      <Text variant={variant} role="heading" numberOfLines={titleLineCount}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="muted" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}
