export function ReconnectBanner(_props: { projectId: string }) {
  return null;
}
