from alembic import context
from sqlalchemy import NullPool, create_engine

import kroplik.accounts.models
import kroplik.auth.models
import kroplik.billing.models
import kroplik.push.models
import kroplik.records.models
import kroplik.register.models  # noqa: F401 (importing a module registers its tables)
from kroplik.core.database import Base, build_driver_url
from kroplik.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
