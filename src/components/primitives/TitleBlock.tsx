import { Text } from './Text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'heading';
  numberOfLines?: number;
}

export function TitleBlock({
  title,
  subtitle,
  variant = 'heading',
  numberOfLines,
}: TitleBlockProps) {
  return (
    <>
      <Text variant={variant} role="heading" numberOfLines={numberOfLines}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="muted" numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}
