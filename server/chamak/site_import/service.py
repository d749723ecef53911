from fastapi import UploadFile
from sqlalchemy import insert, select

from chamak.accounts.models import User
from chamak.context import UserContext
from chamak.core.processes import run_in_process
from chamak.live.events import publish_change
from chamak.site_import.limits import MAX_FILE_MEGABYTES
from chamak.site_import.parsing import compute_site_key, parse_file
from chamak.site_import.schemas import ImportedSite, SiteImportResult
from chamak.sites.listing import IS_OWN_SITE
from chamak.sites.models import Site
from chamak.sites.schemas import SiteCreate
from chamak.uploads.service import check_file_size

MAX_LISTED_SITES = 20
MAX_LISTED_ERRORS = 100


async def list_existing_keys(context: UserContext) -> set[bytes]:
    """Return each site's current key, and the key that it had when it was imported."""
    statement = select(Site.name, Site.address, Site.pincode, Site.import_key).where(IS_OWN_SITE)
    rows = (await context.db.execute(statement, context.parameters)).all()
    current_keys = {compute_site_key(row.name, row.address, row.pincode) for row in rows}
    return current_keys | {row.import_key for row in rows if row.import_key}


async def insert_sites(context: UserContext, sites: dict[bytes, SiteCreate]) -> None:
    shared_values = {"owner_id": context.user_id, "created_at": context.now}
    rows = [
        {name: value for name, value in site if name != "id"} | shared_values | {"import_key": key}
        for key, site in sites.items()
    ]
    # Without render_nulls, each run of rows with the same empty fields is a separate statement.
    await context.db.execute(insert(Site).execution_options(render_nulls=True), rows)


async def import_sites(
    context: UserContext, file: UploadFile, *, dry_run: bool
) -> SiteImportResult:
    """Add the valid rows that are not yet sites of the caller."""
    check_file_size(file.size or 0, MAX_FILE_MEGABYTES)
    await context.release_connection()
    parsed_file = await run_in_process(parse_file, await file.read(), context.language)
    if not dry_run:
        # A concurrent import by the same customer waits here, and then sees these sites.
        owner = select(User.id).where(User.id == context.user_id)
        await context.db.execute(owner.with_for_update(key_share=True))
    existing_keys = await list_existing_keys(context)
    new_sites = {key: site for key, site in parsed_file.sites.items() if key not in existing_keys}
    if new_sites and not dry_run:
        await insert_sites(context, new_sites)
        await publish_change(context, ["home", "sites"], user_ids=[context.user_id])
    invalid_count = len({error.row for error in parsed_file.errors})
    return SiteImportResult(
        new_count=len(new_sites),
        duplicate_count=parsed_file.row_count - invalid_count - len(new_sites),
        invalid_count=invalid_count,
        sites=[
            ImportedSite.model_validate(site) for site in [*new_sites.values()][:MAX_LISTED_SITES]
        ],
        errors=parsed_file.errors[:MAX_LISTED_ERRORS],
        ignored_columns=parsed_file.ignored_columns,
    )
