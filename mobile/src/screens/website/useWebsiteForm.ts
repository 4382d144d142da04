import { z } from 'zod/v3';
import { useZodForm, type ZodForm } from '@/components/form/useZodForm';
import { waitForUploads } from '@/services/uploads/waitForUploads';
import { type SitePage, useUpdateSitePage } from '@/services/websiteService';
import { showSuccess } from '@/utils/feedback';
import { createTextSchema } from '@/utils/fieldSchemas';

const websiteSchema = z.object({
  heroPhotoId: z.string().nullable(),
  headline: createTextSchema(100),
  about: createTextSchema(5000),
  galleryPhotoIds: z.array(z.string()),
});

type WebsiteValues = z.infer<typeof websiteSchema>;

export type WebsiteForm = ZodForm<WebsiteValues, WebsiteValues>;

function getWebsiteValues({
  heroPhotoId,
  headline,
  about,
  galleryPhotos,
}: SitePage): WebsiteValues {
  return { heroPhotoId, headline, about, galleryPhotoIds: galleryPhotos.map(({ id }) => id) };
}

/** One form for the Home and Gallery tabs, so that both are published together. */
export function useWebsiteForm(sitePage: SitePage): WebsiteForm {
  const updateSitePage = useUpdateSitePage();
  const form: WebsiteForm = useZodForm({
    schema: websiteSchema,
    defaultValues: getWebsiteValues(sitePage),
    onSubmit: async (values) => {
      const submittedJson = JSON.stringify(form.getValues());
      await waitForUploads(values.galleryPhotoIds.concat(values.heroPhotoId ?? []));
      const publishedPage = await updateSitePage.mutateAsync(values);
      // Edits made during the wait stay in the form, as unpublished changes.
      const hasNewerEdits = JSON.stringify(form.getValues()) !== submittedJson;
      form.reset(getWebsiteValues(publishedPage), { keepValues: hasNewerEdits });
      showSuccess('Changes published');
    },
  });
  return form;
}
