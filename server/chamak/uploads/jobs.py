from datetime import timedelta

from sqlalchemy import select

from chamak.context import open_context
from chamak.runtime import Runtime
from chamak.uploads.models import Upload
from chamak.uploads.service import delete_uploads

UNATTACHED_RETENTION = timedelta(days=30)
BATCH_SIZE = 200


async def delete_unattached_uploads(runtime: Runtime) -> None:
    while True:
        async with open_context(runtime) as context:
            expired_ids = await context.db.scalars(
                select(Upload.id)
                .where(Upload.unattached_since < context.now - UNATTACHED_RETENTION)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            upload_ids = expired_ids.all()
            if not upload_ids:
                return
            await delete_uploads(context, upload_ids)
